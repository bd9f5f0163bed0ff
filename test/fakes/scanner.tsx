// TODO: implement.
export const createFakeScanner = () => ({});
