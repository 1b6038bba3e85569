// A phone has no tabs, so it uses the release storage.
export { signInStorage as tabSignInStorage } from '@/services/storage/signInStorage';
