"""File storage at `STORAGE_URL`."""

from contextlib import suppress
from posixpath import dirname

import fsspec
from fsspec.implementations.dirfs import DirFileSystem


class FileStorage:
    """Reads and writes files by relative path. Paths are generated, never taken from a request."""

    def __init__(self, url: str) -> None:
        filesystem, root_path = fsspec.url_to_fs(url)
        self._filesystem = DirFileSystem(root_path, filesystem)

    def write_file(self, path: str, content: bytes) -> None:
        self._filesystem.makedirs(dirname(path), exist_ok=True)
        self._filesystem.pipe_file(path, content)

    def read_file(self, path: str) -> bytes:
        content: bytes = self._filesystem.cat_file(path)
        return content

    def delete_path(self, path: str) -> None:
        """Delete a file or a directory tree. A missing `path` is not an error."""
        with suppress(FileNotFoundError):
            self._filesystem.rm(path, recursive=True)
