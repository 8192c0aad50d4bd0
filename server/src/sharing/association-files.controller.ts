import { Controller, Get, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { Access } from '../auth/access.decorator.js';
import { CONFIG, type Config } from '../config/config.js';

const LINK_PATHS = ['/p/*', '/e/*', '/l/*', '/u/*'];

/** The files that let iOS and Android open this server's links in the app. */
@Controller('.well-known')
@Access('public')
@ApiExcludeController()
export class AssociationFilesController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  getAppleAssociation(): object {
    const components = LINK_PATHS.map(path => ({ '/': path }));
    return {
      applinks: { details: [{ appIDs: this.config.IOS_APP_IDS, components }] },
    };
  }

  @Get('assetlinks.json')
  getAndroidAssociation(): object[] {
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: this.config.ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints:
            this.config.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  }
}
