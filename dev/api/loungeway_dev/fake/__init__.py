"""The local stand-in: the main routes of the API, served from memory with no database.

Each endpoint has the name, path and schemas of the real one, and calls the real pure functions.
"""
