/** The demo campus's students, in the order that the login chooser lists them. */
export const DEMO_LOGINS = {
  amara: { studentId: 'S240101', name: 'Amara Okafor', description: 'Friends, requests and pins' },
  noor: { studentId: 'S260113', name: 'Noor Haddad', description: 'New: link this ID' },
  ben: { studentId: 'S240102', name: 'Ben Whitfield', description: 'Computing, with a clash' },
  mei: { studentId: 'S240103', name: 'Mei Lin Chen', description: 'Mathematics' },
  diego: { studentId: 'S230104', name: 'Diego Fernández', description: 'Engineering' },
  priya: { studentId: 'S240105', name: 'Priya Raman', description: 'Biology' },
  tom: { studentId: 'S250106', name: "Tom O'Connell", description: 'History, sharing off' },
  zofia: { studentId: 'S230107', name: 'Zofia Wójcik', description: 'Economics' },
  kwame: { studentId: 'S240108', name: 'Kwame Mensah', description: 'Engineering' },
  hannah: { studentId: 'S250109', name: 'Hannah Lindqvist', description: 'History' },
  yusuf: { studentId: 'S250110', name: 'Yusuf Demir', description: 'Sent Amara a request' },
  isla: { studentId: 'S240111', name: 'Isla MacLeod', description: 'Has a request from Amara' },
  luca: { studentId: 'S260112', name: 'Luca Moretti', description: 'No friends yet' },
};

export type DemoStudentKey = keyof typeof DEMO_LOGINS;
