const { cpSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const GLYPH_DIRECTORY = path.join(__dirname, '../assets/glyphs');

function listGlyphPaths() {
  return readdirSync(GLYPH_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.pbf'))
    .map((fileName) => path.join(GLYPH_DIRECTORY, fileName));
}

function copyAndroidAssets(config) {
  const assetDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/assets');
  for (const glyphPath of listGlyphPaths()) {
    cpSync(glyphPath, path.join(assetDirectory, path.basename(glyphPath)));
  }
  return config;
}

function addIosResources(config) {
  const project = config.modResults;
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
  for (const glyphPath of listGlyphPaths()) {
    const filepath = path.relative(config.modRequest.platformProjectRoot, glyphPath);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: 'Resources',
      isBuildFile: true,
      project,
    });
  }
  return config;
}

/** Adds the map's glyph files where MapLibre resolves `asset://` URLs, so labels draw offline. */
module.exports = function withMapGlyphs(config) {
  return withXcodeProject(
    withDangerousMod(config, ['android', copyAndroidAssets]),
    addIosResources,
  );
};
