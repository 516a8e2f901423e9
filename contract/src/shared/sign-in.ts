/** Where Google sign-in returns to in the phone apps. Its scheme is the one in `frontend/app.json`. */
export const PHONE_RETURN_URL = 'eventcompanion://sign-in';

/** On the web the outcome comes back in this cookie, which leaves the address as the link that was first opened. */
export const RETURN_COOKIE = 'sign-in-return';
