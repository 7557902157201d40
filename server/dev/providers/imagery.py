from pathlib import Path


class FakeImageryProvider:
    def __init__(self, scene_directory: Path) -> None:
        self._scene_directory = scene_directory
