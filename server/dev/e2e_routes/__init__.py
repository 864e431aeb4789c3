"""Routes that set up end-to-end tests. `npm run generate:api` writes their TypeScript client."""
