import {registerRootComponent} from 'expo';
import App from './App';
import {createNativeServices} from './src/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
