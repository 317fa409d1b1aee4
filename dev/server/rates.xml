<?xml version="1.0" encoding="UTF-8"?>
<!-- Invented round figures for development, in the format of the European Central Bank's daily reference rates. -->
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube>
    <Cube time="2027-01-04">
      <Cube currency="AUD" rate="1.65"/>
      <Cube currency="BRL" rate="6.00"/>
      <Cube currency="CAD" rate="1.50"/>
      <Cube currency="CHF" rate="0.95"/>
      <Cube currency="CNY" rate="7.80"/>
      <Cube currency="CZK" rate="25.00"/>
      <Cube currency="DKK" rate="7.45"/>
      <Cube currency="GBP" rate="0.85"/>
      <Cube currency="HKD" rate="8.60"/>
      <Cube currency="HUF" rate="400.00"/>
      <Cube currency="IDR" rate="17500.00"/>
      <Cube currency="ILS" rate="4.00"/>
      <Cube currency="INR" rate="92.00"/>
      <Cube currency="ISK" rate="150.00"/>
      <Cube currency="JPY" rate="160.00"/>
      <Cube currency="KRW" rate="1500.00"/>
      <Cube currency="MXN" rate="20.00"/>
      <Cube currency="MYR" rate="4.90"/>
      <Cube currency="NOK" rate="11.60"/>
      <Cube currency="NZD" rate="1.80"/>
      <Cube currency="PHP" rate="62.00"/>
      <Cube currency="PLN" rate="4.30"/>
      <Cube currency="RON" rate="5.00"/>
      <Cube currency="SEK" rate="11.20"/>
      <Cube currency="SGD" rate="1.45"/>
      <Cube currency="THB" rate="38.00"/>
      <Cube currency="TRY" rate="45.00"/>
      <Cube currency="USD" rate="1.10"/>
      <Cube currency="ZAR" rate="20.00"/>
    </Cube>
  </Cube>
</gesmes:Envelope>
