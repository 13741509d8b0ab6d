import { readFile } from 'node:fs/promises';
import { applyDecorators, Get, Header, Param, StreamableFile } from '@nestjs/common';
import { createNotFoundError } from '@plotside/core';
import { render } from 'preact-render-to-string';
import { AllowPublic } from '../../auth/auth.decorators.ts';
import { RosterController } from '../http/roster.decorators.ts';
import { BrandMark } from '../ui/icons.tsx';
import {
  FONT_FILE_NAMES,
  ICON_NAME,
  resolveFontPath,
  STYLESHEET,
  STYLESHEET_NAME,
} from './stylesheet.ts';

function GetAsset(path: string): MethodDecorator {
  return applyDecorators(
    Get(path),
    AllowPublic(),
    Header('cache-control', 'public, max-age=604800'),
  );
}

@RosterController('assets')
export class AssetsController {
  @GetAsset(STYLESHEET_NAME)
  getStylesheet(): StreamableFile {
    return new StreamableFile(Buffer.from(STYLESHEET), { type: 'text/css; charset=utf-8' });
  }

  @GetAsset(ICON_NAME)
  getIcon(): StreamableFile {
    return new StreamableFile(Buffer.from(render(<BrandMark />)), { type: 'image/svg+xml' });
  }

  @GetAsset('files/:name')
  async getFont(@Param('name') name: string): Promise<StreamableFile> {
    if (!FONT_FILE_NAMES.has(name)) throw createNotFoundError('name', 'font', name);
    const bytes = await readFile(resolveFontPath(`files/${name}`));
    return new StreamableFile(bytes, { type: `font/${name.split('.').pop()}` });
  }
}
