import {
  createMaterialLine,
  suggestMaterialQuantity,
  type CatalogItem,
  type MaterialLine,
  type TaskQuantity,
} from '@bulbit/domain';
import { useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { applyLine } from '../../lib/material/applyLine';

export interface PickerProps {
  tasks: TaskQuantity[];
  lines: MaterialLine[];
  onChange: (lines: MaterialLine[]) => void;
  onDone: () => void;
  onClose: () => void;
}

export type PickerStore = StoreApi<PickerProps>;

/** Mirrors the picker's props in a store, so that each part renders only for the value that it selects. */
export function usePickerStore(props: PickerProps): PickerStore {
  const [store] = useState(() => createStore(() => props));
  useLayoutEffect(() => store.setState(props), [store, props]);
  return store;
}

export function setPickedLine(store: PickerStore, line: MaterialLine): void {
  const lines = applyLine(store.getState().lines, line);
  if (lines) store.getState().onChange(lines);
}

export function addPickedItem(store: PickerStore, item: CatalogItem): void {
  const { tasks, lines } = store.getState();
  setPickedLine(store, createMaterialLine(item, suggestMaterialQuantity(item, tasks, lines)));
}
