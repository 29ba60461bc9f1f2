export const getCurrentThreadMarker = () => 1;

export const provider = {
  createAsyncRunner: () => ({}),
  createRuntimeForThread: () => ({
    setOnFrameCallback: (output, onFrame) => Object.assign(output, { onFrame }),
  }),
  bindUIUpdatesToController(value, controller, setter) {
    const id = Math.random();
    value.addListener(id, (next) => controller[setter](next));
    return { remove: () => value.removeListener(id) };
  },
};
