import { createSlice } from '@reduxjs/toolkit';

import { compareStrings } from '@/domain/collections';
import type { Baby } from '@/domain/records';
import { applyRecordChanges, isBaby } from '@/domain/recordSet';

import { isRecordAction } from './recordActions';

const initialState: Baby[] = [];

function compareBabies(first: Baby, second: Baby): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

/** Live babies, in creation order. */
export const babiesSlice = createSlice({
  name: 'babies',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isRecordAction, (babies, { payload: { records } }) => {
      const changedBabies = records.filter(isBaby);
      if (changedBabies.length === 0) return babies;
      return applyRecordChanges(babies, changedBabies).sort(compareBabies);
    });
  },
});
