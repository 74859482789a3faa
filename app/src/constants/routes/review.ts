export type ReviewParams = {
  ProProfile: { proId: string };
};
