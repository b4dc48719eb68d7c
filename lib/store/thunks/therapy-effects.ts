import { effectRatingSchema, sideEffectSchema } from '@/data/therapy-effects';

import { createDatedRecordThunks } from './dated-records';

export const { saveRecord: saveEffectRating, deleteRecord: deleteEffectRating } =
  createDatedRecordThunks({
    name: 'effectRatings',
    schema: effectRatingSchema,
    ownerTable: 'therapies',
    getOwnerId: (rating) => rating.therapyId,
  });

export const { saveRecord: saveSideEffect, deleteRecord: deleteSideEffect } =
  createDatedRecordThunks({
    name: 'sideEffects',
    schema: sideEffectSchema,
    ownerTable: 'therapies',
    getOwnerId: (sideEffect) => sideEffect.therapyId,
  });
