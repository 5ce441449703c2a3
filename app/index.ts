import { registerRootComponent } from 'expo';
// These register what sign-out wipes, which must not depend on their screens having been opened.
import '@/services/files/openFile';
import '@/stores/uploads';
import App from './App';

registerRootComponent(App);
