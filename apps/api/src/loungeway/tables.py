"""The metadata with every domain's tables registered."""

from importlib import import_module
from pathlib import Path

from loungeway.core.models import Base

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"loungeway.{models_path.parent.name}.models")

metadata = Base.metadata
