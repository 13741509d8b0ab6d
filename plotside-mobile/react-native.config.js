const UPLOAD_SYMBOLS_SCRIPT = `services_file="$PROJECT_DIR/../GoogleService-Info.plist"
if [ "$CONFIGURATION" = Release ] && [ -f "$services_file" ]; then
  "\${BUILD_DIR%/Build/*}/SourcePackages/checkouts/firebase-ios-sdk/Crashlytics/run" -gsp "$services_file"
fi`;

module.exports = {
  dependencies: {
    // The library's own phase fails the build unless the services file is directly in ios/:
    // https://github.com/invertase/react-native-firebase/issues/9304
    '@react-native-firebase/crashlytics': {
      platforms: {
        ios: {
          scriptPhases: [
            {
              name: 'Upload Crashlytics symbols',
              script: UPLOAD_SYMBOLS_SCRIPT,
              execution_position: 'after_compile',
              input_files: [
                '${DWARF_DSYM_FOLDER_PATH}/${DWARF_DSYM_FILE_NAME}/Contents/Resources/DWARF/${TARGET_NAME}',
                '$(BUILT_PRODUCTS_DIR)/$(INFOPLIST_PATH)',
              ],
            },
          ],
        },
      },
    },
  },
};
