export const NOTICE_CATEGORIES = ['invoice', 'due', 'ticket', 'connection'];

export const NOTICE_LIFE_DAYS = 30;
