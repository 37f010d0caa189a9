import { AppError } from '../../../src/Core/AppError';

// Structured cloning drops an error's own properties, such as `kind`.
const serializeError = ({ kind, details, message }) => ({
  kind,
  details,
  message,
});

const deserializeError = ({ kind, details, message }) =>
  kind ? new AppError(kind, details) : new Error(message);

/** Worker side: runs calls to `methods` one at a time, in arrival order. */
export const serveMethods = methods => {
  let queue = Promise.resolve();

  self.onmessage = ({ data: { id, method, args } }) => {
    queue = queue.then(async () => {
      try {
        self.postMessage({ id, result: await methods[method](...args) });
      } catch (error) {
        self.postMessage({ id, error: serializeError(error) });
      }
    });
  };
};

/** Page side: returns an async `callWorker(method, ...args)`. */
export const connectToWorker = worker => {
  const pendingCalls = new Map();
  let nextId = 0;

  worker.onmessage = ({ data: { id, result, error } }) => {
    const { resolve, reject } = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (error) {
      reject(deserializeError(error));
    } else {
      resolve(result);
    }
  };
  worker.onerror = ({ message = 'The worker script failed to load.' }) => {
    pendingCalls.forEach(({ reject }) => reject(new Error(message)));
  };

  return (method, ...args) =>
    new Promise((resolve, reject) => {
      const id = nextId++;
      worker.postMessage({ id, method, args });
      pendingCalls.set(id, { resolve, reject });
    });
};
