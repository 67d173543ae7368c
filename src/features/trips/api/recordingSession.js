import { Mutex } from "async-mutex";
import createEmitter from "../../../helpers/createEmitter.js";

const sessionsByDatabase = new WeakMap();

export const readRecordingRow = (executor) => executor.getFirst("SELECT * FROM tripRecording");

const createSession = ({ database, location }) => {
  const mutex = new Mutex();
  const session = {
    /**
     * Whether this JavaScript context records. The library cannot tell: it reports a task as
     * started even after the process was killed.
     */
    isActive: false,
    /** Emits after fixes are saved, which notifies no commit listener. */
    progressEmitter: createEmitter(),
    /** Keeps a change of the row and the matching call to `location` together. */
    runExclusive: (callback) => mutex.runExclusive(() => callback(session)),
    stopUpdates: () => {
      session.isActive = false;
      return location.stopUpdates();
    },
  };

  // A restore or "delete all data" removes the row without calling this feature.
  const stopOrphanedUpdates = async () => {
    if (session.isActive && !(await readRecordingRow(database))) await session.stopUpdates();
  };
  database.subscribeToCommits(() => {
    session.runExclusive(stopOrphanedUpdates).catch(console.error);
  });
  return session;
};

/** The in-memory state of the recording, shared by the screens and the location task. */
export const getRecordingSession = (services) => {
  const { database } = services;
  if (!sessionsByDatabase.has(database)) sessionsByDatabase.set(database, createSession(services));
  return sessionsByDatabase.get(database);
};
