import './global.css';
import { createPhoneDevice } from '@/device/phoneDevice';
import { startApp } from '@/start';

startApp(createPhoneDevice());
