"""Each endpoint has the path and schemas of its namesake in the real server."""
