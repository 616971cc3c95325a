<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cesta Clara sample codes</title>
    <style>
      body { margin: 2rem; font-family: system-ui, sans-serif; color: #111; background: #fff; }
      /* Wide gaps keep one code at a time in the camera's frame. */
      section { display: grid; grid-template-columns: repeat(auto-fill, 18rem); gap: 6rem; }
      figure { margin: 0; }
      img, input { width: 100%; }
      strong { display: block; }
    </style>
  </head>
  <body>
    <h1>Sample products</h1>
    <p>Scan a code with the app, or type its digits. The products are made up.</p>
    <section>
      {% for sample in products %}
      <figure>
        <img src="/barcodes/{{ sample.barcode }}.svg" alt="{{ sample.barcode }}" />
        <figcaption>
          {% if sample.product %}<strong>{{ sample.product.product_name }}</strong>{% endif %}
          {{ sample.description }}
        </figcaption>
      </figure>
      {% endfor %}
    </section>
    <h1>Sample receipts</h1>
    <p>Scan a code, or paste its link into the app. The stub portal dates each receipt today.</p>
    <section>
      {% for description, qr_code, image_uri in receipts %}
      <figure>
        <img src="{{ image_uri }}" alt="QR code: {{ description }}" />
        <figcaption>
          <strong>{{ description }}</strong>
          <input readonly aria-label="Receipt link" value="{{ qr_code }}" />
        </figcaption>
      </figure>
      {% endfor %}
    </section>
  </body>
</html>
