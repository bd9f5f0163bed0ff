ImageUpload:
  type: object
  required: [image]
  properties:
    image:
      description: A JPEG, PNG or WebP file of at most 8 MiB and 50 megapixels.
      type: string
      format: binary
