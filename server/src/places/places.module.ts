import { Module } from '@nestjs/common';

import { PostsModule } from '../posts/posts.module.js';
import { PlaceBoundariesRepository } from './place-boundaries.repository.js';
import { PlaceSearchRepository } from './place-search.repository.js';
import { PlaceSearchService } from './place-search.service.js';
import { PlacesController } from './places.controller.js';
import { PlacesRepository } from './places.repository.js';
import { PlacesService } from './places.service.js';
import { PostPlacesRepository } from './post-places.repository.js';
import { PostPlacesService } from './post-places.service.js';
import { SurroundingsRepository } from './surroundings.repository.js';
import { SurroundingsService } from './surroundings.service.js';

@Module({
  imports: [PostsModule],
  controllers: [PlacesController],
  providers: [
    PlaceBoundariesRepository,
    PlaceSearchRepository,
    PlaceSearchService,
    PlacesRepository,
    PlacesService,
    PostPlacesRepository,
    PostPlacesService,
    SurroundingsRepository,
    SurroundingsService,
  ],
})
export class PlacesModule {}
