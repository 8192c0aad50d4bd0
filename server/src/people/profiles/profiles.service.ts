import { Injectable } from '@nestjs/common';

import { createNotFoundError } from '../../errors/api-error.js';
import { PersonMapper } from '../person.mapper.js';
import { PeopleSearchRepository } from './people-search.repository.js';
import { type ProfileKey, ProfilesRepository } from './profiles.repository.js';
import type { PersonList, Profile } from './profiles.schemas.js';

const EMPTY_PROFILE_CONTENT = {
  avatarUrl: null,
  bio: '',
  postCount: 0,
  followerCount: 0,
  followingCount: 0,
  approvesFollowers: false,
  hasRequestedToFollowViewer: false,
  followRequestCount: 0,
};

@Injectable()
export class ProfilesService {
  constructor(
    private readonly repository: ProfilesRepository,
    private readonly searchRepository: PeopleSearchRepository,
    private readonly mapper: PersonMapper,
  ) {}

  async getProfile(key: ProfileKey, viewerId: string): Promise<Profile> {
    const header = await this.getProfileHeader(key, viewerId);
    const person = this.mapper.toPerson(header, viewerId);
    if (!header.isOpen) {
      return {
        ...person,
        ...EMPTY_PROFILE_CONTENT,
        displayName: person.handle,
        access: header.isBlockedByViewer ? 'blocked' : 'unavailable',
      };
    }
    const content = await this.repository.findProfileContent(
      header.id,
      viewerId,
    );
    if (!content) {
      throw createNotFoundError('User', header.id);
    }
    return { ...person, ...content, access: 'open' };
  }

  /** False when a block separates the two users. Throws when `userId` has no profile. */
  async isProfileOpen(userId: string, viewerId: string): Promise<boolean> {
    const { isOpen } = await this.getProfileHeader({ id: userId }, viewerId);
    return isOpen;
  }

  async searchPeople(query: string, viewerId: string): Promise<PersonList> {
    const terms = query.split(/[ @]/).filter(term => term !== '');
    if (terms.length === 0) {
      return { items: [] };
    }
    const rows = await this.searchRepository.searchPeople(terms, viewerId);
    return { items: rows.map(row => this.mapper.toPerson(row, viewerId)) };
  }

  private async getProfileHeader(key: ProfileKey, viewerId: string) {
    const header = await this.repository.findProfileHeader(key, viewerId);
    if (!header) {
      throw createNotFoundError('User', 'id' in key ? key.id : key.handle);
    }
    return header;
  }
}
