import subprocess
import sys

SLOW_PACKAGES = {"alembic", "celery", "numpy", "openpyxl", "rasterio", "shapely", "uvicorn"}


def test_startup_imports_no_slow_package():
    script = "import sys, cemre.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert SLOW_PACKAGES.intersection(module_names) == set()
