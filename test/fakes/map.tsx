// TODO: implement.
export const createFakeMap = () => ({});
