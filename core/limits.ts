/** Every stated limit, well above real use. The server enforces them and the app's forms follow. */
export const LIMITS_OF_USE = {
  bodyBytes: 128 * 1024,
  passwordLength: { min: 10, max: 200 },
  emailLength: 254,
  nameLength: 60,
  institutionNameLength: 120,
  noteLength: 2000,
  supportTextLength: 2000,
  searchLength: 200,
  idsPerReview: 1000,
  billsPerMember: 200,
  institutionsPerMember: 30,
  signInsPerMember: 50,
  threadsPerMember: 200,
  messagesPerThread: 500,
  openRemindersPerMember: 500,
  repaymentsPerReminder: 100,
  waitingPollsPerMember: 20,
  pollSeconds: 25,
} as const;

export const PAGE_SIZE = 50;
export const MESSAGES_PER_PAGE = 500;
