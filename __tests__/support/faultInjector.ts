import type { AppDependencies } from '../../src/ports/dependencies';

/** `once` fails one call. `fromThenOn` also fails every later call, as a killed process would. */
export type FaultMode = 'once' | 'fromThenOn';

const FILE_METHODS = [
  'copyFile',
  'createDirectory',
  'getFileSize',
  'listDirectory',
  'moveFile',
  'readText',
  'removePath',
  'writeText',
];

function getMethodNames(port: object) {
  return Object.keys(port).filter(
    name => typeof Reflect.get(port, name) === 'function',
  );
}

/** Rejects the storage, file or archive call at `failingCallIndex`, counted from now. */
export function injectFault(
  { archiver, databases, fileSystem }: AppDependencies,
  failingCallIndex: number,
  mode: FaultMode,
) {
  let callCount = 0;
  let isActive = true;

  function interceptMethods(port: object, names = getMethodNames(port)) {
    for (const name of names) {
      const method = Reflect.get(port, name);
      Reflect.set(port, name, async (...args: unknown[]) => {
        const callIndex = callCount++;
        const isFailing =
          mode === 'once'
            ? callIndex === failingCallIndex
            : callIndex >= failingCallIndex;
        if (isActive && isFailing) {
          throw new Error(
            `injected fault in ${name} at callIndex ${callIndex}`,
          );
        }
        return method(...args);
      });
    }
  }

  interceptMethods(fileSystem, FILE_METHODS);
  [archiver, ...Object.values(databases)].forEach(port =>
    interceptMethods(port),
  );
  return {
    getCallCount: () => callCount,
    removeFault() {
      isActive = false;
    },
  };
}
