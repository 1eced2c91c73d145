export const TYPICAL_TEXT = {
  communityName: 'Acacia Ridge Estate',
  personName: 'Naledi Dube',
  locationDescription: '14 Kudu Close',
  ownLabel: 'Gate 2',
  otherLabel: 'Patrol 1',
};

export type SampleText = typeof TYPICAL_TEXT;

/** A name of 60 characters, and labels of the maximum length. */
export const LONG_TEXT: SampleText = {
  communityName: 'Acacia Ridge Country and Equestrian Estate Homeowners',
  personName: 'Nomathemba Wilhelmina van der Westhuizen-Mahlangu Ramaphakel',
  locationDescription: 'Unit 114, Leadwood Court, behind the tennis courts on Kudu Close',
  ownLabel: 'North perimeter night patrol 2',
  otherLabel: 'Armed response vehicle Bravo 7',
};
