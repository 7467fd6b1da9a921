schemas:
  TaxType: { type: string, enum: [vat, ct] }
  NullableAmount: { type: string, pattern: '^-?\d+\.\d{2}$', nullable: true }
  TaxPeriod:
    type: object
    required:
      [
        id,
        taxType,
        start,
        end,
        dueDate,
        status,
        caseId,
        isHistorical,
        disclosedVat,
        outstandingAmount,
        requiresDisclosure,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      taxType: { $ref: '#/schemas/TaxType' }
      start: { $ref: 'common.yaml#/schemas/Date' }
      end: { $ref: 'common.yaml#/schemas/Date' }
      dueDate: { $ref: 'common.yaml#/schemas/Date' }
      status: { type: string, enum: [open, filing_requested, filed] }
      caseId:
        {
          type: string,
          nullable: true,
          description: Null while open and when filed elsewhere.,
        }
      filingReference: { $ref: 'common.yaml#/schemas/NullableText' }
      isHistorical:
        { type: boolean, description: It was due before the company was added. }
      disclosedVat: { $ref: 'common.yaml#/schemas/Amount' }
      outstandingAmount: { $ref: '#/schemas/NullableAmount' }
      requiresDisclosure: { type: boolean }
  TaxFigures:
    type: object
    description: A return's figures. VAT has boxes, salesBox and lateVat; corporate tax has corporateTax.
    required: [taxType, start, end, dueDate, amountDue, checksum]
    properties:
      taxType: { $ref: '#/schemas/TaxType' }
      start: { $ref: 'common.yaml#/schemas/Date' }
      end: { $ref: 'common.yaml#/schemas/Date' }
      dueDate: { $ref: 'common.yaml#/schemas/Date' }
      amountDue: { $ref: 'common.yaml#/schemas/Amount' }
      checksum:
        {
          type: string,
          description: Identifies these figures in a confirmation.,
        }
      salesBox:
        { type: string, description: The box of the supplier's emirate. }
      lateVat: { $ref: '#/schemas/NullableAmount' }
      boxes:
        type: object
        additionalProperties:
          type: object
          required: [net, vat]
          properties:
            net: { $ref: 'common.yaml#/schemas/Amount' }
            vat: { $ref: 'common.yaml#/schemas/Amount' }
      corporateTax:
        type: object
        required: [reliefStatus]
        properties:
          reliefStatus:
            {
              type: string,
              enum:
                [
                  available,
                  revenue_above_limit,
                  earlier_revenue_above_limit,
                  ended,
                ],
            }
          revenue: &amount { $ref: 'common.yaml#/schemas/Amount' }
          costs: *amount
          profit: *amount
          entertainmentAddBack: *amount
          finesAddBack: *amount
          adjustedProfit: *amount
          reliefAmount: *amount
          lossesBroughtForward: *amount
          lossOffset: *amount
          lossesCarriedForward: *amount
          taxableIncome: *amount
          incomeAboveBand: *amount
          tax: *amount
  TaxSummary:
    allOf:
      - $ref: '#/schemas/TaxPeriod'
      - $ref: '#/schemas/TaxFigures'
      - type: object
        required:
          [
            updatedFigures,
            canConfirmFigures,
            filingErrorCode,
            warnings,
            unreportedVat,
            revisedTax,
            inputs,
            payments,
          ]
        properties:
          updatedFigures:
            type: object
            nullable: true
            additionalProperties: true
            description: The TaxFigures that can replace the snapshot, when they differ from it.
          canConfirmFigures: { type: boolean }
          filingErrorCode: { $ref: 'common.yaml#/schemas/NullableText' }
          warnings: { type: array, items: { $ref: '#/schemas/TaxWarning' } }
          unreportedVat: { $ref: '#/schemas/NullableAmount' }
          revisedTax: { $ref: '#/schemas/NullableAmount' }
          inputs: { $ref: '#/schemas/CorporateTaxInputs' }
          payments:
            type: array
            items:
              type: object
              required: [id, date, direction, amount]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                date: { $ref: 'common.yaml#/schemas/Date' }
                direction: { type: string, enum: [income, expense] }
                amount: { $ref: 'common.yaml#/schemas/Amount' }
  TaxWarning:
    type: object
    required: [code]
    properties:
      code:
        type: string
        enum:
          [
            unmarked_sales,
            unregistered_sales,
            unrecovered_vat,
            missing_receipts,
            late_entries,
            not_registered,
            drafts,
            incomplete_books,
          ]
      amount: { $ref: 'common.yaml#/schemas/Amount' }
      count: { type: integer, maximum: 100 }
      invoiceId: { $ref: 'common.yaml#/schemas/Id' }
  EntryGroup:
    type: string
    enum:
      [
        sales_net,
        sales_vat,
        reverse_charge_net,
        reverse_charge_vat,
        zero_rated_net,
        exempt_net,
        purchases_net,
        purchases_vat,
        late_entries,
        unreported,
        disclosed,
        unmarked_sales,
        unregistered_sales,
        unrecovered_vat,
        missing_receipts,
        revenue,
        costs,
        entertainment,
        fines_and_donations,
      ]
  CorporateTaxInputs:
    type: object
    properties:
      lossesBroughtForward: { type: string, maxLength: 50, nullable: true }
      hasEarlierRevenueAboveLimit: { type: boolean }
  VatThreshold:
    type: object
    required: [startDate, endDate, turnover, requirement]
    properties:
      startDate: { $ref: 'common.yaml#/schemas/Date' }
      endDate: { $ref: 'common.yaml#/schemas/Date' }
      turnover: { $ref: 'common.yaml#/schemas/Amount' }
      requirement: { type: string, enum: [none, voluntary, mandatory] }
