export type LocationParams = {
  SavedAddresses: undefined;
};
