import { createSlice } from '@reduxjs/toolkit';

import type { Achievement } from '@/domain/records';
import { applyRecordChanges, isAchievement } from '@/domain/recordSet';

import { isRecordAction } from './recordActions';

const initialState: Achievement[] = [];

/** The unlocked achievements of every baby. */
export const achievementsSlice = createSlice({
  name: 'achievements',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isRecordAction, (achievements, { payload: { records } }) => {
      const changedAchievements = records.filter(isAchievement);
      if (changedAchievements.length === 0) return achievements;
      return applyRecordChanges(achievements, changedAchievements);
    });
  },
});
