// A page can neither listen on the local network nor search it.
export { default } from '../components/sync/SyncUnavailable';
