import { expoModule } from './expoModule';

export const registeredTasks = { background: null, notifications: null };

const ExpoTaskManager = expoModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: jest.fn(),
});

/** Resolves with the task's result, once the app tells the system that it has finished. */
export function runTask(taskName, data = {}) {
  return new Promise((resolve) => {
    ExpoTaskManager.notifyTaskFinishedAsync.mockImplementationOnce((_, { result }) =>
      resolve(result),
    );
    ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { data, executionInfo: { taskName } });
  });
}

export const taskModules = {
  ExpoTaskManager,
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => void (registeredTasks.background = name),
  },
  ExpoBackgroundNotificationTasksModule: {
    registerTaskAsync: async (name) => void (registeredTasks.notifications = name),
  },
};
