components:
  schemas:
    Activity: { type: string, enum: [crops, cattle, mixed, agro_industry] }
    InvestorProfile: { type: string, enum: [conservative, moderate, aggressive] }
