#!/bin/sh
# Joins parts/*.yaml into openapi.yaml.
set -eu
export LC_ALL=C
{
  cat parts/header.yaml
  printf '\npaths:\n'
  sed 's/^./  &/' parts/*.paths.yaml
  printf '\n'
  cat parts/components.yaml
  printf '  schemas:\n'
  sed 's/^./    &/' parts/*.schemas.yaml
} >openapi.yaml
