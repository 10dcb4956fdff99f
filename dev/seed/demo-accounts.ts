export const DEMO_PASSWORD = 'buvard-demo';

export const DEMO_ACCOUNTS = {
  student: { login: 'plume', description: 'student with a full week, chapters and points' },
  emptyStudent: { login: 'nouveau', description: 'student with an empty planner' },
  firstClassmate: { login: 'comete', description: 'student, for rankings and reports' },
  secondClassmate: { login: 'pixel', description: 'student, for rankings and reports' },
  thirdClassmate: { login: 'lune', description: 'student, for rankings and reports' },
  parent: { login: 'parent', description: 'parent, linked to comete' },
  moderator: { login: 'moderation', description: 'moderator' },
};
