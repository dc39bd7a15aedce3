/** Well-formed values for the required variables of .env.example. They name no real project. */
export const BUILD_VARIABLES = {
  APPLICATION_ID: 'edu.example.quadtime',
  FIREBASE_PROJECT_ID: 'demo-quadtime',
  FIREBASE_API_KEY: 'test-api-key',
  FIREBASE_APP_ID: '1:1234:web:abcd',
  GOOGLE_IOS_CLIENT_ID: '1234-ios.apps.googleusercontent.com',
  GOOGLE_ANDROID_CLIENT_ID: '1234-android.apps.googleusercontent.com',
};
