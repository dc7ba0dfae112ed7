import { createListenerMiddleware } from '@reduxjs/toolkit';

export const listeners = createListenerMiddleware();
