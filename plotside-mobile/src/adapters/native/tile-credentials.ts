import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import escapeStringRegexp from 'escape-string-regexp';
import type { TileCredentials } from '../map-view';

/** Applies to map views and pack downloads alike, and replaces any earlier credentials. */
export function setTileCredentials({ urlPrefix, token }: TileCredentials): void {
  TransformRequestManager.addHeader({
    id: 'device-token',
    match: `^${escapeStringRegexp(urlPrefix)}`,
    name: 'Authorization',
    value: `Bearer ${token}`,
  });
}
