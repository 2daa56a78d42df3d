import type { Vocabulary } from '../vocabulary';

export const customers = (v: Vocabulary) => ({
  searchBy: `${v.Plate} or name`,
  none: 'No customers yet',
  noneHint: 'Add one here, or as you start a job.',
  noMatch: 'No match',
  noMatchHint: `Try part of the name or the ${v.plate}.`,
  vehicleCount_zero: 'No vehicles',
  vehicleCount_one: '1 vehicle',
  vehicleCount_other: '{{count}} vehicles',
});

export const customer = {
  new: 'New customer',
  edit: 'Edit customer',
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
  call: 'Call',
  text: 'Text',
  addContact: 'Add a phone number or email',
  noApp: 'This device has no app that opens that.',
  vehicles: 'Vehicles',
  noJobs: 'None yet.',
  delete: 'Delete customer',
  deleteTitle: 'Delete this customer?',
  deleteSigned_one: '1 signed job goes with them, and {{amount}} comes off your takings.',
  deleteSigned_other: '{{count}} signed jobs go with them, and {{amount}} comes off your takings.',
  deleteDrafts_one: '1 draft is deleted.',
  deleteDrafts_other: '{{count}} drafts are deleted.',
  deleteRest: 'Their vehicles, photos and signatures are deleted. This cannot be undone.',
};

export const vehicle = (v: Vocabulary) => ({
  new: 'New vehicle',
  add: 'Add vehicle',
  edit: 'Edit vehicle',
  plate: v.Plate,
  make: 'Make',
  model: 'Model',
  class: 'Vehicle class',
  car: `Car or van up to ${v.weight}`,
  excluded: `Motorcycle, or over ${v.weight}`,
  notCovered: 'Not covered',
  history: 'Tread history',
  noHistory: 'Readings from finished jobs will show here, wheel by wheel.',
  noReadings: 'No readings yet',
  delete: 'Delete vehicle',
  deleteTitle: 'Delete this vehicle?',
});
