export const registeredTasks = new Set();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registerTaskAsync = async (name) => void registeredTasks.add(name);
export const unregisterTaskAsync = async (name) => void registeredTasks.delete(name);
