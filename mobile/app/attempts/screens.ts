import NewAttemptScreen from './NewAttemptScreen';

export const attemptScreens = { NewAttempt: NewAttemptScreen };
