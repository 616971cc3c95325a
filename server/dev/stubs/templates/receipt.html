<!DOCTYPE html>
<html>
<head>
  <meta http-equiv="Content-Type" content="text/html; charset=ISO-8859-1" />
  <script>var situacoes = ["CANCELADA", "DENEGADA", "QR Code Inválido"];</script>
</head>
<body>
  <p>DOCUMENTO AUXILIAR DA NOTA FISCAL DE CONSUMIDOR ELETRÔNICA</p>
  <div id="conteudo">
    <div id="avisos">{{ notice }}</div>
    {% if rows %}
    <div class="txtCenter">
      <div class="txtTopo" id="u20">{{ issuer.name }}</div>
      <div class="text">CNPJ: {{ cnpj }}</div>
      <div class="text">{{ issuer.address }}</div>
    </div>
    <table id="tabResult">
      {% for line, line_total in rows %}
      <tr id="Item + {{ loop.index }}">
        <td>
          <span class="txtTit">{{ line.description }}</span>
          <span class="RCod">(Código: {{ line.store_code }} )</span><br />
          <span class="Rqtd"><strong>Qtde.:</strong>{{ line.quantity }}</span>
          <span class="RUN"><strong>UN: </strong>{{ line.unit }}</span>
          <span class="RvlUnit"><strong>Vl. Unit.:</strong>&nbsp;{{ line.unit_price }}</span>
        </td>
        <td class="txtTit noWrap">Vl. Total<br /><span class="valor">{{ line_total | amount }}</span></td>
      </tr>
      {% endfor %}
    </table>
    <div class="txtRight" id="totalNota">
      <div id="linhaTotal"><label>Qtd. total de itens:</label><span class="totalNumb">{{ rows | length }}</span></div>
      {% if discount %}
      <div id="linhaTotal"><label>Valor total R$:</label><span class="totalNumb">{{ subtotal | amount }}</span></div>
      <div id="linhaTotal"><label>Descontos R$:</label><span class="totalNumb">{{ discount | amount }}</span></div>
      {% endif %}
      <div id="linhaTotal"><label>Valor a pagar R$:</label><span class="totalNumb txtMax">{{ (subtotal - discount) | amount }}</span></div>
      <div id="linhaForma"><label>Forma de pagamento:</label><span class="totalNumb">Valor pago R$:</span></div>
      <div id="linhaTotal"><label class="tx">Troco </label><span class="totalNumb">NaN</span></div>
    </div>
    {% endif %}
  </div>
  {% if rows %}
  <div class="txtCenter" id="infos">
    <div>
      <h4>Informações gerais da Nota</h4>
      <ul><li><strong>EMISSÃO NORMAL</strong><br /><strong> Emissão: </strong>{{ issued_at }} - Via Consumidor</li></ul>
    </div>
    <div>
      <h4>Chave de acesso</h4>
      <ul><li><span class="chave">{{ access_key }}</span></li></ul>
    </div>
    <div>
      <h4>Consumidor</h4>
      <ul><li><strong>CPF: </strong>{{ consumer_cpf }}</li></ul>
    </div>
    <div>
      <h4>Informações de interesse do contribuinte</h4>
      <ul><li>Volte sempre</li></ul>
    </div>
  </div>
  {% endif %}
</body>
</html>
