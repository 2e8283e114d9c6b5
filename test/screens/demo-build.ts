// A build that asks for the demo case. The app reads this as it loads, so import it first.
process.env.EXPO_PUBLIC_DEMO_CASE = '1';
