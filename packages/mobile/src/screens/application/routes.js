export const applicationRoutes = [
  {
    name: 'Application',
    audiences: ['applicant'],
    getComponent: () => require('./ApplicationScreen').ApplicationScreen,
  },
  {
    name: 'Resubmission',
    audiences: ['applicant'],
    getComponent: () => require('./ResubmissionScreen').ResubmissionScreen,
  },
];
