import app from '../../app.json';

export default { deviceName: 'Phone', expoConfig: app.expo };
