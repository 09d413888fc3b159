"""The local stand-in: the core routes of the API, served from memory with no database."""
