import path from 'node:path';
import xcode from 'xcode';

const PROJECT_PATH = 'ios/Nafha.xcodeproj/project.pbxproj';

function removeQuotes(value) {
  return String(value).replace(/^"|"$/g, '');
}

/** Returns the app target's build settings and the paths of the files that it copies as resources. */
export function readXcodeProject() {
  const {objects, rootObject} = xcode.project(PROJECT_PATH).parseSync()
    .hash.project;
  const objectsById = Object.assign({}, ...Object.values(objects));
  const project = objectsById[rootObject];
  const target = objectsById[project.targets[0].value];
  const resolveReferences = references =>
    references.map(({value}) => objectsById[value]);

  const pathsById = new Map();
  function collectPaths(id, parentDirectory) {
    const {path: relativePath = '', children} = objectsById[id];
    const nodePath = path.join(parentDirectory, removeQuotes(relativePath));
    const paths = children
      ? children.flatMap(child => collectPaths(child.value, nodePath))
      : [nodePath];
    pathsById.set(id, paths);
    return paths;
  }
  collectPaths(project.mainGroup, 'ios');

  const resourcesPhase = resolveReferences(target.buildPhases).find(
    ({isa}) => isa === 'PBXResourcesBuildPhase',
  );
  const {buildConfigurations} = objectsById[target.buildConfigurationList];

  return {
    resourcePaths: resolveReferences(resourcesPhase.files).flatMap(
      ({fileRef}) => pathsById.get(fileRef),
    ),
    getSettingValues: name =>
      resolveReferences(buildConfigurations).map(({buildSettings}) =>
        removeQuotes(buildSettings[name]),
      ),
  };
}
