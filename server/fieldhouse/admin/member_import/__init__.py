"""The pages that upload, map and confirm a member file."""
