export type MaterialParams = {
  MaterialDetail: { materialId: string };
  /** Without `materialId` it creates a material. */
  MaterialEditor: { materialId?: string } | undefined;
};
