import path from 'node:path';

import {dependencies, devDependencies, version} from '../../package.json';
import {
  findCaptures,
  hasProjectFile,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/deckhand/paceclock';

const buildScript = readProjectFile('android/app/build.gradle');
const mainManifest = readProjectFile(
  'android/app/src/main/AndroidManifest.xml',
);

/** The permissions that the Gradle project in `directory` contributes to a release build. */
function listReleasePermissions(directory: string): string[] {
  return [`${directory}/src/main`, `${directory}/src/release`]
    .filter(hasProjectFile)
    .flatMap(sourceSet =>
      listProjectFiles(sourceSet, /AndroidManifest\w*\.xml$/),
    )
    .flatMap(filePath =>
      findCaptures(
        readProjectFile(filePath),
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    );
}

describe('permissions', () => {
  test('the release manifest has none', () => {
    expect(listReleasePermissions('android/app')).toEqual([]);
  });

  // Autolinking covers direct dependencies only.
  const libraryDirectories = Object.keys({...dependencies, ...devDependencies})
    .map(packageName => `node_modules/${packageName}/android`)
    .filter(hasProjectFile);

  test.each(['node_modules/react-native/ReactAndroid', ...libraryDirectories])(
    '%s merges none into the release manifest',
    directory => {
      expect(listReleasePermissions(directory)).toEqual([]);
    },
  );
});

describe('backup', () => {
  test('is disabled in the manifest', () => {
    expect(mainManifest).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'the %s rules exclude the database',
    tagName => {
      const [resourceName] = findCaptures(
        mainManifest,
        /android:dataExtractionRules="@([^"]+)"/g,
      );
      const rules = readProjectFile(
        `android/app/src/main/res/${resourceName}.xml`,
      );

      const [section] = findCaptures(
        rules,
        new RegExp(`<${tagName}>(.*)</${tagName}>`, 'gs'),
      );

      expect(section).toContain('<exclude domain="database" path="." />');
    },
  );
});

describe('the app', () => {
  test('packages the fonts and sounds in src/assets', () => {
    const assetDirectories = findCaptures(
      buildScript,
      /assets\.srcDir "([^"]+)"/g,
    ).map(directory => path.posix.join('android/app', directory));

    expect(assetDirectories).toEqual(['src/assets']);
  });

  test('has a package for every module', () => {
    const expectedPaths = listProjectFiles(KOTLIN_DIRECTORY, /Module\.kt$/).map(
      filePath => filePath.replace(/Module\.kt$/, 'Package.kt'),
    );

    expect(listProjectFiles(KOTLIN_DIRECTORY, /Package\.kt$/)).toEqual(
      expect.arrayContaining(expectedPaths),
    );
  });

  test('registers the package of every module', () => {
    const moduleNames = listProjectFiles(KOTLIN_DIRECTORY, /Module\.kt$/).map(
      filePath => path.basename(filePath, 'Module.kt'),
    );
    const application = readProjectFile(
      `${KOTLIN_DIRECTORY}/MainApplication.kt`,
    );

    expect(findCaptures(application, /(\w+)Package\(\)/g).sort()).toEqual(
      moduleNames.sort(),
    );
  });

  test('has every resource that its XML files reference', () => {
    const resourcePaths = listProjectFiles(
      'android/app/src/main/res',
      /\.(png|xml)$/,
    );
    const xml = [
      mainManifest,
      ...resourcePaths
        .filter(filePath => filePath.endsWith('.xml'))
        .map(readProjectFile),
    ].join('\n');
    const definedNames = [
      ...resourcePaths.map(filePath => path.parse(filePath).name),
      ...findCaptures(xml, /<(?:color|string|style) name="(\w+)"/g),
    ];

    // AppCompat defines the resources with the prefix abc_.
    const referencedNames = findCaptures(xml, /@\w+\/(?!abc_)(\w+)/g);

    expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
  });

  test('has the version of package.json', () => {
    expect(findCaptures(buildScript, /versionName "(.+)"/g)).toEqual([version]);
  });
});
