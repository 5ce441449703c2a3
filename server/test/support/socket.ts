export * from '@scholarship/testing/socket';
