export const DEMO_ACCOUNTS = [
  { role: 'owner', displayName: 'Sam Carter', email: 'owner@northside.example' },
  { role: 'manager', displayName: 'Ava Lindqvist', email: 'manager@northside.example' },
  { role: 'staff', displayName: 'Diego Alvarez', email: 'technician@northside.example' },
];
