export const DOSE = {
  kind: 'dose',
  petId: 'pet-1',
  petName: 'Biscuit',
  therapyId: 'therapy-1',
  therapyName: 'Gabapentin',
  scheduledAt: '2027-03-19T13:00:00.000Z',
  doseAmount: 100,
  doseUnit: 'mg',
};
