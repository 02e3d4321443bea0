export { NoticeBell } from './NoticeBell';
export { NoticeList } from './NoticeList';
